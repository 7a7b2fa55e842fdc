// Synthesises assets/sounds. Run it after changing a sound, and commit the result.
const fs = require('node:fs');
const path = require('node:path');

const RATE = 22_050;
const PEAK = 0.9;
const ATTACK = 0.004;
const RELEASE = 0.12;

// Each partial is [multiple of the pitch, loudness, decay a second].
const MALLET = [
  [1, 1, 5],
  [2, 0.35, 8],
  [4, 0.2, 16],
];
const GLASS = [
  [1, 1, 4],
  [2.76, 0.2, 9],
  [5.4, 0.05, 18],
];
const BRONZE = [
  [0.5, 0.3, 2],
  [1, 1, 2.4],
  [1.003, 0.4, 2.4],
  [2, 0.45, 3.5],
  [3.01, 0.2, 5],
  [4.2, 0.1, 8],
];
const [E5, A5, CS6, E6, A6] = [659.26, 880, 1108.73, 1318.51, 1760];

const strike = (partials, pitch) => (t) =>
  partials.reduce(
    (sum, [multiple, loudness, decay]) =>
      sum + loudness * Math.exp(-decay * t) * Math.sin(2 * Math.PI * pitch * multiple * t),
    0,
  );
// A bubble's pitch rises as it fades.
const bubble = (pitch) => (t) => Math.exp(-22 * t) * Math.sin(2 * Math.PI * pitch * (t + 5 * t * t));
const phrase = (start, pitches) => pitches.map((pitch, i) => [start + i * 0.16, strike(MALLET, pitch)]);
const bar = (start) => [...phrase(start, [A5, CS6, E6, A6]), ...phrase(start + 0.96, [E6, CS6, E6, A6])];

const sounds = {
  // A notification plays it only once, so it is long enough to wake someone.
  alarm: { seconds: 15, notes: [0, 3, 6, 9, 12].flatMap(bar) },
  chime: {
    seconds: 1.4,
    notes: [
      [0, strike(GLASS, A5)],
      [0.18, strike(GLASS, E6)],
    ],
  },
  bell: { seconds: 2, notes: [[0, strike(BRONZE, E5)]] },
  drop: {
    seconds: 0.5,
    notes: [
      [0, bubble(620)],
      [0.15, bubble(830)],
    ],
  },
};

/** Every sound starts and ends at silence, so it loops without a click. */
function mix({ seconds, notes }) {
  const samples = Float64Array.from({ length: Math.round(seconds * RATE) }, (_, i) => {
    const t = i / RATE;
    const level = notes
      .filter(([start]) => t >= start)
      .reduce((sum, [start, voice]) => sum + Math.min(1, (t - start) / ATTACK) * voice(t - start), 0);
    return level * Math.min(1, (seconds - t) / RELEASE);
  });
  const loudest = samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
  return Int16Array.from(samples, (sample) => Math.round((sample / loudest) * PEAK * 32_767));
}

/** 16-bit mono PCM, which both phones accept as a notification sound. */
function toWav(samples) {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + samples.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(1, 22);
  header.writeUInt32LE(RATE, 24);
  header.writeUInt32LE(RATE * 2, 28);
  header.writeUInt16LE(2, 32);
  header.writeUInt16LE(16, 34);
  header.write('data', 36);
  header.writeUInt32LE(samples.byteLength, 40);
  return Buffer.concat([header, Buffer.from(samples.buffer)]);
}

for (const [name, sound] of Object.entries(sounds)) {
  fs.writeFileSync(path.join(__dirname, '../assets/sounds', `${name}.wav`), toWav(mix(sound)));
}
