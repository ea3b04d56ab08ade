import { render } from '@testing-library/react-native';

import { I18nContext } from '../../../src/hooks/useI18n';
import { createI18n } from '../../../src/i18n/i18n';
import { NativeChart } from '../../../src/map/NativeChart';
import { PointPicker } from '../../../src/map/PointPicker';
import { ServicesContext } from '../../../src/services/services';
import { flushUpdates } from '../../support/app';
import { emitChartEvent, getCameraStops, getNativeViews, layOutChart, loadChart, moveChart } from '../../support/chart';

const POULSBO = { lat: 47.736, lon: -122.646 };
const SEATTLE = { lat: 47.606, lon: -122.332 };
const SPOKANE = { lat: 47.66, lon: -117.43 };

async function renderPicker(initial) {
  const onChange = jest.fn();
  render(
    <ServicesContext value={{ Chart: NativeChart }}>
      <I18nContext value={createI18n('en', true, { offsetMin: -480, change: null })}>
        <PointPicker initial={initial} onChange={onChange} />
      </I18nContext>
    </ServicesContext>,
  );
  await flushUpdates();
  await layOutChart();
  return onChange;
}

test.each([
  ['at the initial point', POULSBO, POULSBO],
  ['in Seattle without an initial point', null, SEATTLE],
  ['in Seattle when the initial point is outside the chart', SPOKANE, SEATTLE],
])('starts %s', async (_name, initial, expected) => {
  const onChange = await renderPicker(initial);

  expect(getNativeViews(/Camera/)[0].props.initialViewState.center).toEqual([expected.lon, expected.lat]);
  expect(onChange.mock.calls).toEqual([[expected]]);
});

test('reports the centre after a drag', async () => {
  const onChange = await renderPicker(null);

  await moveChart(POULSBO);

  expect(onChange).toHaveBeenLastCalledWith(POULSBO);
});

test('ignores the default camera that the map reports before it has loaded', async () => {
  const onChange = await renderPicker(POULSBO);

  await emitChartEvent('regionDidChange', { center: [0, 0], zoom: 0 });

  expect(onChange).toHaveBeenLastCalledWith(POULSBO);
});

test('a tap centres the chart on the tapped point', async () => {
  await renderPicker(null);
  await loadChart();

  await emitChartEvent('press', { lngLat: [POULSBO.lon, POULSBO.lat] });

  expect(getCameraStops().at(-1).center).toEqual([POULSBO.lon, POULSBO.lat]);
});
