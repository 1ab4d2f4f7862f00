import { CONTROL_MENUS } from '../control-menus';
import { useControls } from '../controls';

export function ControlPanel() {
  const controls = useControls();
  return (
    <details className="control-panel">
      <summary>Dev</summary>
      {CONTROL_MENUS.map(({ title, labels, getSelectedLabel, selectOption }) => (
        <label key={title}>
          {title}
          <select
            value={getSelectedLabel(controls)}
            onChange={(event) => selectOption(event.target.value)}
          >
            {labels.map((label) => (
              <option key={label}>{label}</option>
            ))}
          </select>
        </label>
      ))}
    </details>
  );
}
