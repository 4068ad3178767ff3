import { act, render, screen } from '@testing-library/react-native';
import { Modal, Platform, TextInput } from 'react-native';

import { TextField } from '@/components/forms/TextField';
import { AppModal } from '@/components/ui/AppModal';

jest.mock('react-i18next', () => ({ useTranslation: () => ({ t: (key) => key }) }));

function renderModalField() {
  TextInput.prototype.focus.mockClear();
  render(
    <AppModal title="Goal" onClose={() => {}}>
      <TextField label="Target" autoFocus />
    </AppModal>,
  );
}

function hasRequestedFocus() {
  const { autoFocus } = screen.UNSAFE_getByType(TextInput).props;
  return autoFocus || TextInput.prototype.focus.mock.calls.length > 0;
}

it('focuses a field before its modal is shown on iOS only', () => {
  renderModalField();

  expect(hasRequestedFocus()).toBe(Platform.OS === 'ios');
});

it('has focused the field once its modal is shown', () => {
  renderModalField();

  act(() => screen.UNSAFE_getByType(Modal).props.onShow());

  expect(hasRequestedFocus()).toBe(true);
});
