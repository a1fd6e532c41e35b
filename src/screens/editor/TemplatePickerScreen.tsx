import { StyleSheet, View } from 'react-native';
import {
  Card,
  Form,
  Header,
  Icon,
  Row,
  Screen,
  Section,
  useGoBack,
} from '../../components/common';
import { TemplateCard } from '../../components/editor/TemplateCard';
import { TEMPLATES } from '../../sign/templates';
import { useAppDispatch } from '../../store/hooks';
import { createDeck } from '../../store/thunks/decks';
import { startSign } from '../../store/thunks/signs';
import { SPACE } from '../../theme';
import type { ScreenProps } from '../../types/routes';
import type { TemplateId } from '../../types/sign';

export function TemplatePickerScreen({
  navigation,
  route,
}: ScreenProps<'TemplatePicker'>) {
  const dispatch = useAppDispatch();
  const deckId = route.params?.deckId ?? null;

  function pick(templateId: TemplateId) {
    const signId = dispatch(startSign(templateId, deckId));
    navigation.replace('QuickEditor', { signId });
  }

  return (
    <Screen>
      <Header title="New sign" onBack={useGoBack()} />
      <Form>
        <Section title="Start from a template">
          <View style={styles.cards}>
            {TEMPLATES.map(({ id, label }) => (
              <TemplateCard key={id} id={id} label={label} onPick={pick} />
            ))}
          </View>
        </Section>
        {!deckId && (
          <Section title="Several names?">
            <Card>
              <Row
                label="New deck"
                detail="Signs in order, to swipe through or print"
                icon="layers-outline"
                onPress={() =>
                  navigation.replace('DeckEditor', {
                    deckId: dispatch(createDeck()),
                  })
                }
              >
                <Icon name="chevron-forward" tone="muted" />
              </Row>
            </Card>
          </Section>
        )}
      </Form>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.m },
});
