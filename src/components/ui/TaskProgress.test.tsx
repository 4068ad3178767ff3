import { render } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { TaskProgress } from './TaskProgress';

jest.mock('expo-keep-awake');
jest.mock('react-i18next', () => ({ useTranslation: () => ({ t: (key) => key }) }));

it('keeps the screen awake while a task runs', () => {
  render(<TaskProgress label="Restoring" fraction={0.5} onCancel={() => {}} />);

  expect(useKeepAwake).toHaveBeenCalled();
});
