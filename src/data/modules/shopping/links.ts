import type { Href } from 'expo-router';

export const listPage = (id: string): Href => ({ pathname: '/shopping/list', params: { id } });

export const listEditor = (id?: string): Href => ({ pathname: '/shopping/edit', params: { id } });

export const itemEditor = (id: string): Href => ({ pathname: '/shopping/item-edit', params: { id } });
