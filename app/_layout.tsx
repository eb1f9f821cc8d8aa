export { RootLayout as default, ErrorBoundary } from "../src/RootLayout";
