export {
  advanceTime,
  pickDate,
  renderApp,
  type RenderAppOptions,
  type TestApp,
} from './render-app';
