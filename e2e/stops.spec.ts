import { samples } from '@dev/samples';
import { expect, test } from './support';

test('acceptance check 12: the stops list does not show a car park on the route', async ({
  app,
  page,
  stack,
}) => {
  await app.openSignedIn({ shipments: [samples.dangerousGoods], path: '/stops' });
  await expect(page.getByText('Aparcamiento Les Garrigues')).toBeVisible();
  await expect(page.getByText('Parking Plaça Major')).toHaveCount(0);

  // Only its truck access hides the car park: with that changed, the same search lists it.
  const statement = "UPDATE stops SET truck_accessible = $1 WHERE name = 'Parking Plaça Major'";
  await stack.runSql(statement, [true]);
  await app.open('/stops');
  await expect(page.getByText('Parking Plaça Major')).toBeVisible();
  await stack.runSql(statement, [false]);
});

test('Navigate leads to the truck entrance', async ({ app, page }) => {
  await app.openSignedIn({ shipments: [samples.dangerousGoods], path: '/stops' });
  await page.getByRole('button', { name: 'Navigate to Aparcamiento Les Garrigues' }).click();

  await expect(page.getByText('geo:41.273,0.66')).toBeVisible();
});

test('case 24: a trip written offline from Barcelona to Valencia finds stops on the coast', async ({
  app,
  page,
}) => {
  const place = { address: 'Calle Mayor 1', countryCode: 'ES', postalCode: '' };
  const shipment = {
    ...samples.national,
    origin: { ...place, town: 'Barcelona' },
    destination: { ...place, town: 'Valencia' },
  };
  await app.openSignedIn({ shipments: [shipment], path: '/stops' });
  await expect(page.getByText('No stops nearby')).toBeVisible();
  await page.getByRole('button', { name: 'Search within 25 km' }).click();

  for (const name of ['Costa del Garraf', 'Delta de l’Ebre', 'Sierra de Irta', 'La Plana']) {
    await expect(page.getByText(name)).toBeAttached();
  }
});
