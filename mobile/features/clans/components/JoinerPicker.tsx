import { findExcess, namesThatFit } from "@rivalry/core/clan";
import { nameKeyOf } from "@rivalry/core/game";
import { useState, type ReactNode } from "react";
import { FlatList, StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { CheckRow } from "@/components/ui/CheckRow";
import { Field } from "@/components/ui/Field";
import { Column, Row } from "@/components/ui/layout";
import { SHEET_LIST_PROPS, Sheet } from "@/components/ui/Sheet";
import { Txt } from "@/components/ui/Txt";
import { gap } from "@/constants/theme";
import { t } from "@/locales";

import type { RosterDraft } from "../hooks/useRosterDraft";

type Props = { draft: RosterDraft; onClose: () => void };

/** Lets the organiser tick who goes in, from a list that is longer than there is room for. */
export function JoinerPicker({ draft, onClose }: Props): ReactNode {
  const { newcomers, occupancy } = draft;
  const [search, setSearch] = useState("");
  // The form hears of the ticks on closing, so that each one redraws this sheet alone.
  const [ticked, tick] = useState(draft.joiners);
  const fitting = namesThatFit(newcomers, occupancy);
  const excess = findExcess(ticked, occupancy);
  const searchKey = nameKeyOf(search);

  function close(): void {
    draft.change({ tickedNames: ticked });
    onClose();
  }

  return (
    <Sheet holdsList title={t("roster.choose")} onClose={close}>
      <Column space="xs" style={styles.head}>
        <Field
          hideLabel
          testID="roster-search"
          label={t("roster.search", { count: newcomers.length })}
          placeholder={t("roster.search", { count: newcomers.length })}
          value={search}
          onChangeText={setSearch}
        />
        <Row>
          <Txt kind="label" tone={excess ? "trail" : "ink"} aria-live="polite" grow>
            {excess
              ? t("roster.tickedTooMany", { count: excess.by })
              : t("roster.ticked", { count: ticked.length, room: fitting.length })}
          </Txt>
          <Button
            kind="quiet"
            label={t(ticked.length > 0 ? "roster.clear" : "roster.tickFirst", {
              count: fitting.length,
            })}
            onPress={() => tick(ticked.length > 0 ? [] : fitting)}
          />
        </Row>
      </Column>
      <FlatList
        data={newcomers.filter((name) => nameKeyOf(name).includes(searchKey))}
        {...SHEET_LIST_PROPS}
        initialNumToRender={12}
        windowSize={3}
        ListEmptyComponent={<Txt tone="quiet">{t("roster.noMatch")}</Txt>}
        renderItem={({ item: name }) => (
          <CheckRow
            title={name}
            isChecked={ticked.includes(name)}
            onChange={(isIn) =>
              tick(isIn ? [...ticked, name] : ticked.filter((one) => one !== name))
            }
          />
        )}
      />
      <Button kind="main" label={t("roster.done")} onPress={close} style={styles.done} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  head: { paddingHorizontal: gap.md, paddingTop: gap.sm },
  done: { margin: gap.md, marginTop: gap.sm },
});
