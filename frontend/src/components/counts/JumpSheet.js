import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../common';
import { Scanner } from '../scan/Scanner';

function Reader({ onScan }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const search = { label: t('counts.jump.label'), value: typed, onChange: setTyped };
  return <Scanner prompt={t('counts.jump.prompt')} onScan={onScan} search={search} />;
}

export function JumpSheet({ onScan, ...sheet }) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet} title={t('counts.jump.title')}>
      <Reader onScan={onScan} />
    </Sheet>
  );
}
