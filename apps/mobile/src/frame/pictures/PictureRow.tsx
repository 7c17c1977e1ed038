import { useText } from "@pocket/i18n";
import { Button, IconBubble, List, ListRow, Sheet, Touchable, View } from "@pocket/ui";
import { type ReactElement, useState } from "react";

import { pictureOf, PICTURES_ON_OFFER, type PictureSubject } from "./pictures.ts";

export interface PictureRowProps {
  subject: PictureSubject;
  /** The picture follows it until one is chosen. */
  title: string;
  /** Empty while none is chosen. */
  value: string | null | undefined;
  onChange: (picture: string) => void;
}

/** A form's row that shows the picture, and opens the choice of all. */
export function PictureRow({ subject, title, value, onChange }: PictureRowProps): ReactElement {
  const t = useText();
  const [isOpen, setOpen] = useState(false);
  const shown = pictureOf(subject, title, value);
  const choose = (picture: string): void => {
    onChange(picture);
    setOpen(false);
  };
  return (
    <>
      <List>
        <ListRow
          chevron
          icon={shown.icon}
          tone={shown.tone}
          title={t("pictures.title")}
          subtitle={t(`pictures.names.${shown.name}`)}
          onPress={() => setOpen(true)}
        />
      </List>
      {isOpen && (
        <Sheet
          visible
          title={t("pictures.choose")}
          footer={
            !!value && <Button variant="quiet" label={t("pictures.byTitle")} onPress={() => choose("")} />
          }
          onClose={() => setOpen(false)}
        >
          <View
            role="radiogroup"
            aria-label={t("pictures.title")}
            className="flex-row flex-wrap justify-center"
          >
            {PICTURES_ON_OFFER[subject].map((name) => {
              const { icon, tone } = pictureOf(subject, title, name);
              const isShown = name === shown.name;
              return (
                <Touchable
                  key={name}
                  role="radio"
                  label={t(`pictures.names.${name}`)}
                  checked={isShown}
                  onPress={() => choose(name)}
                  className={`rounded-full border-2 p-0.5 ${isShown ? "border-primary" : "border-transparent"}`}
                >
                  <IconBubble icon={icon} tone={tone} size={48} filled={isShown} />
                </Touchable>
              );
            })}
          </View>
        </Sheet>
      )}
    </>
  );
}
