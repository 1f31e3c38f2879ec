// A menu in which each option carries its own action.
import type { OverlayProps } from './Overlay';
import { type PickerOption, PickerSheet } from './Sheet';

interface Props extends OverlayProps {
  visible?: boolean;
  actions: readonly (Omit<PickerOption<number>, 'value'> & { run(): unknown })[];
}

export function ActionSheet({ actions, ...sheet }: Props) {
  const options = actions.map(({ run, ...option }, index) => ({ ...option, value: index }));
  return <PickerSheet {...sheet} options={options} onPick={(index) => actions[index]?.run()} />;
}
