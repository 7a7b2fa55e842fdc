import { renderRouter } from 'expo-router/testing-library';

/** Mounts the whole app, with its real routes and services, at a route. */
export const renderApp = (initialUrl = '/') => renderRouter('./src/app', { initialUrl });
