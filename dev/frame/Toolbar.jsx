import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import logoUrl from '../logo.svg';

const RESET_OPTIONS = [
  {
    dataSet: 'sample',
    icon: 'briefcase-outline',
    label: 'Sample (English)',
    description: '14 cases, in every status',
  },
  {
    dataSet: 'sample-ja',
    icon: 'syllabary-hiragana',
    label: 'Sample (Japanese)',
    description: '日本語のサンプル案件',
  },
  {
    dataSet: 'medium',
    icon: 'database-outline',
    label: 'Medium',
    description: '500 cases, 10,000 events',
  },
  {
    dataSet: 'empty',
    icon: 'tray',
    label: 'Empty',
    description: 'As on first launch',
  },
];

export function Toolbar({ onReset }) {
  return (
    <div className="toolbar">
      <header>
        <img src={logoUrl} alt="" width="52" height="52" />
        <div>
          <h1>Oriai</h1>
          <p>Browser preview</p>
        </div>
      </header>
      <section aria-labelledby="reset-heading">
        <h2 id="reset-heading">Reset data</h2>
        {RESET_OPTIONS.map(({ dataSet, icon, label, description }) => (
          <button
            key={dataSet}
            type="button"
            className="plain-button"
            onClick={() => onReset(dataSet)}
          >
            <span className="toolbar-icon" aria-hidden>
              <MaterialDesignIcons name={icon} size={20} color="currentColor" />
            </span>
            <span>
              <strong>{label}</strong>
              <small>{description}</small>
            </span>
          </button>
        ))}
      </section>
      <footer>
        What you enter stays in this browser and survives a reload. A reset
        replaces all of it.
      </footer>
    </div>
  );
}
