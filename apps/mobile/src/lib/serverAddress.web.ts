/** The backend serves the web build itself. The setting is for Metro's development server. */
export const SERVER_URL: string =
  (__DEV__ && process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '')) || window.location.origin;
