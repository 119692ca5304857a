import { fireEvent, screen } from '@testing-library/react-native';

export function getChart(title: string) {
  return screen.getByRole('adjustable', { name: new RegExp(`^${title}`) });
}

/** Steps back through a column chart as a screen reader does. Returns the oldest column first. */
export async function readChartColumns(title: string) {
  const columnTexts: string[] = [];
  const getSelectedText = () => getChart(title).props['aria-valuetext'];
  while (getSelectedText() !== columnTexts[0]) {
    columnTexts.unshift(getSelectedText());
    await fireEvent(getChart(title), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });
  }
  return columnTexts;
}
