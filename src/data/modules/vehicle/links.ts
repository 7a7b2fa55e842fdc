import type { Href } from 'expo-router';

export const vehiclePage = (id: string): Href => ({ pathname: '/vehicle/detail', params: { id } });

export const vehicleEditor = (id?: string): Href => ({ pathname: '/vehicle/edit', params: { id } });

export const maintenanceEditor = (params: { id: string } | { vehicleId: string }): Href => ({
  pathname: '/vehicle/maintenance-edit',
  params,
});
