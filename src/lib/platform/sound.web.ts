import type * as device from './sound';
import { soundFiles } from './soundFiles';

let audio: HTMLAudioElement | undefined;

export const stopSound: typeof device.stopSound = () => {
  audio?.pause();
  audio = undefined;
};

async function play(name: device.SoundName, loop: boolean): Promise<void> {
  stopSound();
  // In the web bundle an asset is its address.
  const started = new Audio(String(soundFiles[name]));
  audio = started;
  started.loop = loop;
  try {
    await started.play();
  } catch (error) {
    // Stopping a sound that is still loading rejects, and so does playing in a page never touched.
    if (audio === started && navigator.userActivation.hasBeenActive) throw error;
  }
}

export const playSound: typeof device.playSound = (name) => play(name, false);

export const startRinging: typeof device.startRinging = () => play('alarm', true);
