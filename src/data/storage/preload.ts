import { whenLoaded } from './persistence';

// Storage opens while the rest of the bundle is still starting. A failure shows on the recovery screen.
void whenLoaded();
