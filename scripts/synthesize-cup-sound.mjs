// Synthesizes the sound of a porcelain cup set down on its saucer, as a sum of decaying sine waves.
import { writeFileSync } from 'node:fs';

import { resolveProjectPath } from './project-paths.mjs';

const SAMPLE_RATE = 44100;
const DURATION_SECONDS = 0.45;
const ATTACK_SECONDS = 0.0015;
const FADE_OUT_SECONDS = 0.08;
/** About -12 dBFS. */
const PEAK_AMPLITUDE = 0.25;

/**
 * A cup's resonances are inharmonic, and its handle splits each into two close frequencies that
 * beat. The two lowest modes are the dull impact on the saucer.
 */
const MODES = [
  { frequency: 310, amplitude: 0.35, decaySeconds: 0.012 },
  { frequency: 740, amplitude: 0.3, decaySeconds: 0.016 },
  { frequency: 1568, amplitude: 1, decaySeconds: 0.075 },
  { frequency: 1579, amplitude: 0.4, decaySeconds: 0.085 },
  { frequency: 2410, amplitude: 0.3, decaySeconds: 0.04 },
  { frequency: 3940, amplitude: 0.24, decaySeconds: 0.035 },
  { frequency: 3967, amplitude: 0.1, decaySeconds: 0.03 },
  { frequency: 6890, amplitude: 0.06, decaySeconds: 0.012 },
];

/** The cup touches the saucer with one edge, then settles. */
const IMPACTS = [
  { startSeconds: 0, gain: 1, frequencyRatio: 1 },
  { startSeconds: 0.072, gain: 0.42, frequencyRatio: 1.12 },
];

const sumValues = (values) => values.reduce((total, value) => total + value, 0);

function calculateImpactSample({ startSeconds, gain, frequencyRatio }, seconds) {
  const elapsedSeconds = seconds - startSeconds;
  if (elapsedSeconds < 0) return 0;
  const modeSamples = MODES.map(
    ({ frequency, amplitude, decaySeconds }) =>
      amplitude *
      Math.exp(-elapsedSeconds / decaySeconds) *
      Math.sin(2 * Math.PI * frequency * frequencyRatio * elapsedSeconds),
  );
  return gain * Math.min(1, elapsedSeconds / ATTACK_SECONDS) * sumValues(modeSamples);
}

function synthesizeSamples() {
  const samples = Array.from({ length: Math.round(SAMPLE_RATE * DURATION_SECONDS) }, (_, index) => {
    const seconds = index / SAMPLE_RATE;
    const fadeGain = Math.min(1, (DURATION_SECONDS - seconds) / FADE_OUT_SECONDS);
    return fadeGain * sumValues(IMPACTS.map((impact) => calculateImpactSample(impact, seconds)));
  });
  const peak = Math.max(...samples.map(Math.abs));
  return samples.map((sample) => (sample / peak) * PEAK_AMPLITUDE);
}

/** Encodes `samples`, each from -1 to 1, as a mono 16-bit PCM WAV file. */
function encodeWav(samples) {
  const headerSize = 44;
  const bytesPerSample = 2;
  const dataSize = samples.length * bytesPerSample;
  const wav = Buffer.alloc(headerSize + dataSize);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Format chunk size
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE, 24);
  wav.writeUInt32LE(SAMPLE_RATE * bytesPerSample, 28);
  wav.writeUInt16LE(bytesPerSample, 32);
  wav.writeUInt16LE(8 * bytesPerSample, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(dataSize, 40);
  samples.forEach((sample, index) => {
    wav.writeInt16LE(Math.round(sample * 32767), headerSize + index * bytesPerSample);
  });
  return wav;
}

const wav = encodeWav(synthesizeSamples());
writeFileSync(resolveProjectPath('assets/sounds/cup.wav'), wav);
writeFileSync(resolveProjectPath('android/app/src/main/res/raw/cup.wav'), wav);
