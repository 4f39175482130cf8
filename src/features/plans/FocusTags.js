import { Row } from '../../components/Layout.js';
import { Tag } from '../../components/Tag.js';
import { useTranslation } from '../../i18n/useTranslation.js';

export function FocusTags({ focus }) {
  const { t } = useTranslation();
  return (
    <Row gap="xs" shouldWrap>
      {focus.map((category) => (
        <Tag key={category} label={t(`common.categories.${category}`)} />
      ))}
    </Row>
  );
}
