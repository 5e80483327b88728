export { createConversation, createConversationPage, createLoadedInbox } from "./conversations";
export {
  createEnvironment,
  createShop,
  createSignedInSession,
  type EnvironmentOptions,
  getLargestValueSize,
} from "./environment";
export {
  createErrorResponse,
  createFakeApi,
  createPage,
  failConnection,
  type FakeApi,
  type FakeRequest,
  type FakeRoutes,
  neverRespond,
} from "./fakeApi";
export * from "./fakes";
export { fillField, findRequestBody, pressButton, pressControl } from "./interactions";
export {
  renderHookWithProviders,
  type RenderOptions,
  renderScreen,
  renderWithProviders,
} from "./render";
