import { type ReactElement, useState } from 'react';

import { useSetting } from '@/hooks/useSetting';
import { LOCALE_DATA } from '@/i18n/localeData';
import { type Locale, LOCALES } from '@/models/locale';
import type { Settings } from '@/models/settings';

import type { IconName } from '../controls/Icon';
import { getSelectedLabel, type Option, OptionDialog } from '../dialogs/OptionDialog';
import { ListRow, SwitchRow } from '../lists/ListRow';

export const LANGUAGE_OPTIONS: Option<Locale>[] = LOCALES.map((locale) => ({
  value: locale,
  label: LOCALE_DATA[locale].endonym,
  language: locale,
}));

interface SettingRowProps<Name> {
  name: Name;
  icon: IconName;
  label: string;
}

/** A stored value that is not among `options`, such as an uninstalled voice, shows as the first option. */
export function OptionSetting<Name extends keyof Settings>({
  name,
  icon,
  label,
  options,
}: SettingRowProps<Name> & { options: Option<Settings[Name]>[] }): ReactElement {
  const [storedValue, saveValue] = useSetting(name);
  const [isOpen, setIsOpen] = useState(false);
  const value = (options.find((option) => option.value === storedValue) ?? options[0])?.value ?? storedValue;
  const optionProps = { label, options, value, onChange: saveValue };
  return (
    <>
      <ListRow
        icon={icon}
        title={label}
        description={getSelectedLabel(optionProps)}
        opensScreen
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionDialog {...optionProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function SwitchSetting({
  name,
  icon,
  label,
  description,
}: SettingRowProps<'hour24' | 'speakSeconds' | 'vibrate'> & { description: string }): ReactElement {
  const [isOn, saveValue] = useSetting(name);
  return <SwitchRow icon={icon} title={label} description={description} isOn={isOn} onChange={saveValue} />;
}
