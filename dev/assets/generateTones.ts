import { writeFileSync } from 'node:fs';
import { ALERT_TONES, ALERT_TYPES, type AlertType } from '@liftline/domain';
import wavefile from 'wavefile';

const SAMPLE_RATE = 22_050;
const RAMP_SECONDS = 0.008;

interface Tone {
  frequencies: number[];
  intervalSeconds: number;
  noteSeconds: number;
  /** Exponential decay of a note, per second. */
  decayRate: number;
  /** Amplitudes of the fundamental and its harmonics. */
  partials: number[];
  peakAmplitude: number;
}

const URGENT_BURST = [1320, 990, 1320, 990, 1320, 0, 0];

const TONES: Record<AlertType, Tone> = {
  new_request: {
    frequencies: [...URGENT_BURST, ...URGENT_BURST, ...URGENT_BURST],
    intervalSeconds: 0.15,
    noteSeconds: 0.13,
    decayRate: 0,
    partials: [1, 0.35, 0.4],
    peakAmplitude: 0.95,
  },
  status_change: {
    frequencies: [784, 988, 1175],
    intervalSeconds: 0.2,
    noteSeconds: 1.1,
    decayRate: 4.5,
    partials: [1, 0.3, 0.1],
    peakAmplitude: 0.8,
  },
  message: {
    frequencies: [587],
    intervalSeconds: 0,
    noteSeconds: 0.5,
    decayRate: 9,
    partials: [1, 0.1],
    peakAmplitude: 0.5,
  },
};

function synthesizeNote(tone: Tone, frequency: number, seconds: number): number {
  const ramp = Math.max(
    0,
    Math.min(1, seconds / RAMP_SECONDS, (tone.noteSeconds - seconds) / RAMP_SECONDS),
  );
  const wave = tone.partials.reduce(
    (sum, amplitude, index) =>
      sum + amplitude * Math.sin(2 * Math.PI * frequency * (index + 1) * seconds),
    0,
  );
  return wave * ramp * Math.exp(-tone.decayRate * seconds);
}

function synthesizeTone(tone: Tone): number[] {
  const totalSeconds = (tone.frequencies.length - 1) * tone.intervalSeconds + tone.noteSeconds;
  const samples = Array.from({ length: Math.ceil(totalSeconds * SAMPLE_RATE) }, (_, sampleIndex) =>
    tone.frequencies.reduce(
      (sum, frequency, noteIndex) =>
        sum +
        synthesizeNote(
          tone,
          frequency,
          sampleIndex / SAMPLE_RATE - noteIndex * tone.intervalSeconds,
        ),
      0,
    ),
  );
  const peak = samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  return samples.map((sample) => Math.round((sample / peak) * tone.peakAmplitude * 32_767));
}

for (const type of ALERT_TYPES) {
  const file = new wavefile.WaveFile();
  file.fromScratch(1, SAMPLE_RATE, '16', synthesizeTone(TONES[type]));
  writeFileSync(
    new URL(`../../mobile-app/assets/sounds/${ALERT_TONES[type].soundFile}`, import.meta.url),
    file.toBuffer(),
  );
}
