import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Chip } from '../../src/components/common/Chip';
import { ChipGroup } from '../../src/components/common/ChipRow';
import { FieldRow } from '../../src/components/common/FieldRow';
import { SectionHeader } from '../../src/components/common/SectionHeader';
import { SwitchRow } from '../../src/components/common/SwitchRow';
import { formatShortDate, HOUR_MS } from '../../src/domain/dates';
import { useIsPremium, useSession } from '../../src/hooks/useApp';
import { FREE_ENTITLEMENT } from '../../src/services/billingService';
import { refreshClock } from '../../src/stores/clockActions';
import { deleteAllData } from '../../src/stores/deleteAllActions';
import { refreshEntitlement } from '../../src/stores/entitlementActions';
import { refreshWeather } from '../../src/stores/weatherActions';
import { loadDemoCloset } from '../demo/demoCloset';
import type { DevEnvironment } from '../devEnvironment';
import { WEATHER_SCENARIOS, type WeatherScenarioName } from '../fakes/fakeWeatherService';

interface OptionChipsProps<Value> {
  title: string;
  options: [value: Value, label: string][];
  initialValue: Value;
  onChange: (value: Value) => void;
}

function OptionChips<Value extends string>({
  title,
  options,
  initialValue,
  onChange,
}: OptionChipsProps<Value>): ReactElement {
  const [selectedValue, setSelectedValue] = useState(initialValue);
  const selectValue = (value: Value): void => {
    setSelectedValue(value);
    onChange(value);
  };
  return (
    <>
      <SectionHeader title={title} />
      <ChipGroup>
        {options.map(([value, label]) => (
          <Chip
            key={value}
            label={label}
            isSelected={value === selectedValue}
            onPress={() => selectValue(value)}
          />
        ))}
      </ChipGroup>
    </>
  );
}

function setPremium({ app, billing }: DevEnvironment, isPremium: boolean): void {
  billing.entitlement = { ...FREE_ENTITLEMENT, isPremium };
  void refreshEntitlement(app);
}

function setWeatherScenario({ app, weather }: DevEnvironment, scenario: WeatherScenarioName): void {
  weather.scenario = scenario;
  void refreshWeather(app, { isForced: true });
}

function advanceOneDay({ app, controls }: DevEnvironment): void {
  controls.setState(({ clockOffsetMs }) => ({ clockOffsetMs: clockOffsetMs + 24 * HOUR_MS }));
  refreshClock(app);
}

async function resetApp(environment: DevEnvironment): Promise<void> {
  const { app, controls } = environment;
  controls.setState(controls.getInitialState());
  refreshClock(app);
  setPremium(environment, false);
  await deleteAllData(app);
  await app.data.update(() => ({ usage: null }));
}

export function DeveloperControls({
  environment,
  onDone,
}: {
  environment: DevEnvironment;
  onDone: () => void;
}): ReactElement {
  const { app, controls, billing, weather } = environment;
  const { isOffline, serverMode } = useStore(controls);
  const today = useSession((session) => session.today);
  const isPremium = useIsPremium();
  const scenarioOptions = Object.entries(WEATHER_SCENARIOS).map(
    ([name, { label }]): [WeatherScenarioName, string] => [name as WeatherScenarioName, label],
  );

  return (
    <>
      <SwitchRow
        label="Offline"
        isOn={isOffline}
        onChange={(isOn) => controls.setState({ isOffline: isOn })}
      />
      <SwitchRow label="Premium" isOn={isPremium} onChange={(isOn) => setPremium(environment, isOn)} />
      <FieldRow
        label="Skip to the next day"
        value={formatShortDate(today)}
        onPress={() => advanceOneDay(environment)}
      />
      <FieldRow label="Load demo closet" onPress={() => loadDemoCloset(app).then(onDone)} />
      <FieldRow label="Reset the app" isDestructive onPress={() => resetApp(environment).then(onDone)} />
      <OptionChips
        title="Weather"
        options={scenarioOptions}
        initialValue={weather.scenario}
        onChange={(scenario) => setWeatherScenario(environment, scenario)}
      />
      <OptionChips<typeof serverMode>
        title="Server"
        options={[
          ['real', 'Real'],
          ['success', 'Fixed answer'],
          ['unavailable', '503'],
          ['timeout', 'Timeout'],
        ]}
        initialValue={serverMode}
        onChange={(mode) => controls.setState({ serverMode: mode })}
      />
      <OptionChips<typeof billing.purchaseStatus>
        title="Test purchase"
        options={[
          ['purchased', 'Succeeds'],
          ['cancelled', 'Is cancelled'],
          ['refused', 'Is refused'],
        ]}
        initialValue={billing.purchaseStatus}
        onChange={(purchaseStatus) => Object.assign(billing, { purchaseStatus })}
      />
    </>
  );
}
