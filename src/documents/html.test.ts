import { html } from './html';

test('interpolated text cannot open an element or leave an attribute', () => {
  const text = `"><script>alert('&')</script>`;
  expect(html`<i title="${text}"></i>`.source).toBe(
    '<i title="&quot;&gt;&lt;script&gt;alert(&#39;&amp;&#39;)&lt;/script&gt;"></i>',
  );
});

test('nested markup and lists are not escaped twice', () => {
  expect(html`${[html`<b>${'a & b'}</b>`, ['<', 0]]}`.source).toBe('<b>a &amp; b</b>&lt;0');
});

test('false and undefined print nothing', () => {
  expect(html`${false}${undefined}`.source).toBe('');
});

test('line breaks in a text are kept', () => {
  expect(html`${'a\nb'}`.source).toBe('a<br>b');
});
