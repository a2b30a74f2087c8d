import { space } from '../../mobile/src/theme/measures';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { FAMILY, type DemoPerson } from '../accounts/family';
import { STORE_MODES, type StoreMode } from '../standIns/billing';
import { usePanel, type PanelEvent } from './panelStore';
import { Key, Section, text } from './parts';

export function EventLine({ event, lines }: { event: PanelEvent; lines?: number }): ReactNode {
  const style = event.kind === 'Sign-in code' ? text.code : text.plain;
  return (
    <>
      <Text style={text.soft}>{event.kind}</Text>
      <Text selectable numberOfLines={lines} style={style}>
        {event.text}
      </Text>
    </>
  );
}

export function Controls({ onSignIn }: { onSignIn: (person: DemoPerson) => void }): ReactNode {
  const { events, storeMode } = usePanel();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Section title="Sign in as">
        {FAMILY.map(person => (
          <Key
            key={person.displayName}
            label={person.displayName}
            detail={person.story}
            onPress={() => onSignIn(person)}
          />
        ))}
      </Section>
      <Section title="The store">
        <View role="radiogroup" aria-label="The store" style={styles.modes}>
          {(Object.keys(STORE_MODES) as StoreMode[]).map(mode => (
            <Key
              key={mode}
              role="radio"
              aria-checked={mode === storeMode}
              label={STORE_MODES[mode]}
              onPress={() => usePanel.setState({ storeMode: mode })}
            />
          ))}
        </View>
      </Section>
      <Section title="Codes, pushes and shares">
        {events.length === 0 && <Text style={text.soft}>Your sign-in code will appear here.</Text>}
        {events.map((event, place) => (
          <View key={events.length - place} role="group" aria-label={event.kind}>
            <EventLine event={event} />
          </View>
        ))}
      </Section>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.lg, gap: space.xl },
  modes: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
