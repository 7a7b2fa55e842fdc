import alarm from '@assets/sounds/alarm.wav';
import bell from '@assets/sounds/bell.wav';
import chime from '@assets/sounds/chime.wav';
import drop from '@assets/sounds/drop.wav';

export const soundFiles = { alarm, bell, chime, drop };
