import { Panel } from './Panel';
import './workbench.css';
import './controls.css';
import './sections.css';

export function Workbench({ withPhone }: { withPhone: boolean }) {
  return (
    <div className="workbench">
      <link rel="stylesheet" href="/page/app.css" precedence="default" />
      {withPhone && (
        <div className="phone">
          <iframe title="Kerbkey" src={location.href} />
        </div>
      )}
      <Panel />
    </div>
  );
}
