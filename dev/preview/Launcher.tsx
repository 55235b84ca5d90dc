const FRAME_NAME = 'phone';

const SCENARIOS = [
  ['Demo data, Pro', 'data=demo&tier=pro'],
  ['Demo data, free', 'data=demo&tier=free'],
  ['Empty, free', 'data=empty&tier=free'],
  ['Empty, Pro', 'data=empty&tier=pro'],
  ['Store offline', 'data=empty&billing=offline'],
  ['Purchase stays pending', 'data=empty&billing=pending'],
  ['Purchase fails', 'data=empty&billing=failed'],
  ['Early buyer', 'data=empty&billing=legacy'],
  ['Permissions denied', 'deny=camera,notifications,calendar'],
  ['Restart with the current data', ''],
];

/** On a wide window, shows the app in a phone-sized frame beside links that restart it. */
export function Launcher() {
  return (
    <div className="launcher">
      <iframe name={FRAME_NAME} title="Coldwright" src={location.href} />
      <nav>
        <h1>Coldwright preview</h1>
        {SCENARIOS.map(([label, query]) => (
          <a key={label} href={`/?${query}`} target={FRAME_NAME}>
            {label}
          </a>
        ))}
      </nav>
    </div>
  );
}
