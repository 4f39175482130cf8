import { useTranslation } from 'react-i18next';

import { Row } from '../../components/Layout.js';
import { Tag } from '../../components/Tag.js';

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
