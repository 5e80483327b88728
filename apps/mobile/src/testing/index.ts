export * from "./fakes";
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
  failConnection,
  type FakeApi,
  type FakeRequest,
  type FakeRoutes,
  neverRespond,
} from "./fakeApi";
export {
  renderHookWithProviders,
  type RenderOptions,
  renderScreen,
  renderWithProviders,
} from "./render";
