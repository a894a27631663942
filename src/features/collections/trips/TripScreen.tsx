import { t } from '@lingui/core/macro';
import Luggage from 'lucide-react-native/icons/luggage';
import { useRef, useState, type ReactElement } from 'react';

import type { OpenCollection } from '@/domain/outfit/collection';
import type { Trip } from '@/domain/trip/trip';
import { useFormat } from '@/state/locale';
import { label } from '@/text/label';
import { commaList } from '@/text/lists';
import { weatherLabel } from '@/text/weather';
import { Button } from '@/ui/Button';
import { Card, List, ListRow } from '@/ui/Card';
import { Row } from '@/ui/layout';
import { RadioGroup } from '@/ui/RadioGroup';
import { Screen, type ScrollHandle } from '@/ui/Screen';
import { Text } from '@/ui/Text';

import { AddCollectionButton } from '../AddCollectionButton';
import { ArchivedPieces } from '../ArchivedPieces';
import { ChooseItemsButton } from '../ChooseItemsButton';
import { CollectionActions } from '../CollectionActions';
import { KINDS, summarize } from '../kinds';
import { Checklist } from './Checklist';
import { CalendarButton, ShuffleTripButton } from './OutfitActions';
import { TripOutfitList } from './TripOutfitList';
import { TripSheet } from './TripSheet';
import { occasionLabel, tripSpan } from './tripText';
import { useNewLine } from './useNewLine';
import { useTripDetails } from './useTrip';

const VIEWS = ['outfits', 'checklist'] as const;

function TripSummary({ trip, onEdit }: { trip: Trip; onEdit: () => void }): ReactElement {
  const span = tripSpan(trip, useFormat());
  const detail = commaList([weatherLabel(trip.weather), ...trip.occasions.map(occasionLabel)]);
  return (
    <List>
      <ListRow
        icon={Luggage}
        title={span}
        detail={detail}
        label={commaList([span, detail])}
        onPress={onEdit}
      />
    </List>
  );
}

function TripOffer({ onAccept }: { onAccept: () => void }): ReactElement {
  return (
    <Card>
      <Text
        variant="detail"
        tone="muted"
      >{t`Say when you go and what for, and get an outfit for each day from the clothes you wear.`}</Text>
      <Button label={t`Plan the trip`} icon={Luggage} onPress={onAccept} />
    </Card>
  );
}

/** A packing list, and the outfits of its trip if it has one. */
export function TripScreen({ list }: { list: OpenCollection }): ReactElement {
  const details = useTripDetails(list.id);
  const newLine = useNewLine(list.id);
  // Someone who has begun to pack comes back for the checklist.
  const [view, setView] = useState<(typeof VIEWS)[number]>(
    list.packedIds.length > 0 ? 'checklist' : 'outfits',
  );
  const [isEditing, setEditing] = useState(false);
  const edit = (): void => setEditing(true);
  const scroller = useRef<ScrollHandle>(null);
  const show = (next: typeof view): void => {
    setView(next);
    scroller.current?.scrollTo({ y: 0, animated: false });
  };
  const shownTrip = view === 'outfits' && details?.trip;

  return (
    <Screen
      title={list.name}
      subtitle={`${label(KINDS.packing.one)} · ${summarize(list)}`}
      actions={<CollectionActions collection={list} />}
      scrollRef={scroller}
      toolbar={
        details?.trip && (
          <RadioGroup
            label={t({ message: 'View', context: 'of a packing list' })}
            options={VIEWS}
            labelOf={(one) => (one === 'outfits' ? t`Outfits` : t`Checklist`)}
            value={view}
            onChange={show}
          />
        )
      }
      footer={
        details && (
          <Row wrap>
            {shownTrip ? (
              <>
                <ShuffleTripButton list={list} details={details} trip={shownTrip} />
                {shownTrip.startsOn === null ? (
                  <Button label={t`Set the dates`} grow onPress={edit} />
                ) : (
                  <CalendarButton id={list.id} />
                )}
              </>
            ) : (
              <>
                <ChooseItemsButton collection={list} />
                <AddCollectionButton list={list} />
              </>
            )}
          </Row>
        )
      }
    >
      {details?.trip === null && <TripOffer onAccept={edit} />}
      {shownTrip && (
        <>
          <TripSummary trip={shownTrip} onEdit={edit} />
          <TripOutfitList list={list} trip={shownTrip} outfits={details.outfits} />
        </>
      )}
      {details && !shownTrip && <Checklist list={list} details={details} newLine={newLine} />}
      <ArchivedPieces items={list.items} />
      {details && isEditing && (
        <TripSheet
          list={list}
          details={details}
          onSaved={() => show('outfits')}
          onClose={() => setEditing(false)}
        />
      )}
    </Screen>
  );
}
