// The variables that Expo inlines into a bundle.
declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_API_URL?: string;
    /** Development only: the API's port on the host that serves the bundle. */
    EXPO_PUBLIC_API_PORT?: string;
    /** Development only: `fake` selects dev/fakeApi.ts. */
    EXPO_PUBLIC_API_MODE?: string;
  }
}
