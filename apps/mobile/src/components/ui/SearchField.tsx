import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import { colors } from '@/theme';
import { Box } from './elements/elements';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

type Props = {
  label: string;
  value: string;
  onChange: (text: string) => void;
  placeholder?: string;
};

export function SearchField({ label, value, onChange, placeholder = label }: Props): ReactElement {
  return (
    <Box className="relative justify-center">
      <TextInput
        role="searchbox"
        aria-label={label}
        value={value}
        onChangeText={onChange}
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className={`min-h-control rounded-control border border-line bg-surface pl-10 font-regular text-[16px] text-ink web:outline-brand ${value ? 'pr-touch' : 'pr-3'}`}
      />
      <Box className="pointer-events-none absolute left-3">
        <Icon name="search-outline" />
      </Box>
      {value !== '' && (
        <Box className="absolute right-0">
          <IconButton icon="close" label="Clear search" onPress={() => onChange('')} />
        </Box>
      )}
    </Box>
  );
}
