import { DefaultTheme } from '@react-navigation/native';

import { getModalOptions, getPushOptions } from './transitions';

test.each([getPushOptions, getModalOptions])('%p fades under Reduce Motion', (getOptions) => {
  const theme = { ...DefaultTheme, isMotionReduced: true };

  expect(getOptions({ theme })).toEqual({ animation: 'fade' });
});
