import { useState } from 'react';
import { PhoneFrame } from './PhoneFrame';
import { Toolbar } from './Toolbar';
import './frame.css';

function buildAppUrl(dataSet) {
  const parameters = new URLSearchParams({ frame: 'off', insets: 'phone' });
  if (dataSet) {
    parameters.set('data', dataSet);
  }
  return `?${parameters}`;
}

export function FramePage({ initialDataSet }) {
  const [dataSet, setDataSet] = useState(initialDataSet);
  const [resetCount, setResetCount] = useState(0);

  function handleReset(nextDataSet) {
    setDataSet(nextDataSet);
    setResetCount(resetCount + 1);
  }

  return (
    <main className="frame-page">
      <Toolbar onReset={handleReset} />
      <PhoneFrame key={resetCount} url={buildAppUrl(dataSet)} />
    </main>
  );
}
