import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Vibration } from 'react-native';

import { soundFiles } from './soundFiles';

export type SoundName = keyof typeof soundFiles;

let player: AudioPlayer | undefined;

export function stopSound(): void {
  Vibration.cancel();
  player?.pause();
  player?.remove();
  player = undefined;
}

async function play(name: SoundName, loop: boolean): Promise<void> {
  const started = createAudioPlayer(soundFiles[name]);
  player = started;
  started.loop = loop;
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
  if (player === started) started.play();
}

/** One sound plays at a time. */
export async function playSound(name: SoundName): Promise<void> {
  stopSound();
  await play(name, false);
}

/** Loops the alarm sound and vibrates, until `stopSound`. */
export async function startRinging(): Promise<void> {
  stopSound();
  Vibration.vibrate([0, 600, 900], true);
  await play('alarm', true);
}
