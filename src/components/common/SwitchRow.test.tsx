import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Switch } from 'react-native';

import { SwitchRow } from './SwitchRow';

async function toggleWithPendingSave() {
  let finishSave;
  const save = new Promise((resolve) => (finishSave = resolve));
  render(<SwitchRow label="Archived" isOn={false} onChange={() => save} />);
  await act(async () => fireEvent(screen.getByLabelText('Archived'), 'valueChange', true));
  return () => act(async () => finishSave());
}

it('shows the new position while the save is pending', async () => {
  const finishSave = await toggleWithPendingSave();
  expect(screen.UNSAFE_getByType(Switch).props.value).toBe(true);
  await finishSave();
});

it('moves back when the save does not change isOn', async () => {
  const finishSave = await toggleWithPendingSave();
  await finishSave();
  expect(screen.UNSAFE_getByType(Switch).props.value).toBe(false);
});
