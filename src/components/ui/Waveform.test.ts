import { resamplePeaks } from './Waveform';

test('downsampling keeps the maximum of each group', () => {
  expect(resamplePeaks([0.1, 0.9, 0.4, 0.2], 2)).toEqual([0.9, 0.4]);
});

test('upsampling repeats each peak', () => {
  expect(resamplePeaks([0.1, 0.9], 4)).toEqual([0.1, 0.1, 0.9, 0.9]);
});

test('an empty recording gives flat bars', () => {
  expect(resamplePeaks([], 3)).toEqual([0, 0, 0]);
});
