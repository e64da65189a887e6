import { PERMISSION_LABELS } from '@dev/ControlPanel/permissionLabels';
import type { FakeDevice } from '@dev/Fakes/createFakeDevice';
import { MS_PER_MINUTE } from '@Domain/Time/units';
import type { SharedFile } from '@Services/Share/ShareService';
import type { ReactElement } from 'react';

import { DocumentPickerDialog } from './DocumentPickerDialog';
import { PickerDialog } from './PickerDialog';
import { SystemDialog, WhenOpen } from './SystemDialog';
import { SystemScreenDialog } from './SystemScreenDialog';

function formatInputTime(minute: number): string {
  return new Date(minute * MS_PER_MINUTE).toISOString().slice(11, 16);
}

function parseInputTime(time: string): number {
  return Date.parse(`1970-01-01T${time}Z`) / MS_PER_MINUTE;
}

function FileLink({ file }: { file: SharedFile }): ReactElement {
  const href = `data:${file.mimeType};charset=utf-8,${encodeURIComponent(file.content)}`;
  return (
    <a href={href} download={file.fileName}>
      {file.fileName}
    </a>
  );
}

export function SystemDialogs({ device }: { device: FakeDevice }): ReactElement {
  const { dateTimePicker, documents, installedApps, permissions, share, systemWidgets } = device;
  return (
    <>
      <WhenOpen dialog={permissions.dialog}>
        {({ request, respond }) => (
          <SystemDialog
            title={PERMISSION_LABELS[request.key]}
            actions={{ Deny: () => respond(false), Allow: () => respond(true) }}
          >
            <p>Allow this for Evenhour?</p>
          </SystemDialog>
        )}
      </WhenOpen>
      <WhenOpen dialog={dateTimePicker.dateDialog}>
        {({ request, respond }) => (
          <PickerDialog type="date" initialValue={request} onClose={respond} />
        )}
      </WhenOpen>
      <WhenOpen dialog={dateTimePicker.timeDialog}>
        {({ request, respond }) => (
          <PickerDialog
            type="time"
            initialValue={formatInputTime(request)}
            onClose={(time) => respond(time === null ? null : parseInputTime(time))}
          />
        )}
      </WhenOpen>
      <WhenOpen dialog={share.textDialog}>
        {({ request, respond }) => (
          <SystemDialog title="Share" actions={{ Close: () => respond() }}>
            <pre>{request}</pre>
          </SystemDialog>
        )}
      </WhenOpen>
      <WhenOpen dialog={share.fileDialog}>
        {({ request, respond }) => (
          <SystemDialog title="Share" actions={{ Close: () => respond() }}>
            <FileLink file={request} />
          </SystemDialog>
        )}
      </WhenOpen>
      <WhenOpen dialog={documents.saveDialog}>
        {({ request, respond }) => (
          <SystemDialog
            title="Save a file"
            actions={{ Cancel: () => respond(false), Save: () => respond(true) }}
          >
            <FileLink file={request} />
          </SystemDialog>
        )}
      </WhenOpen>
      <WhenOpen dialog={documents.pickDialog}>
        {({ respond }) => (
          <DocumentPickerDialog savedFiles={documents.listSavedFiles()} onClose={respond} />
        )}
      </WhenOpen>
      <WhenOpen dialog={systemWidgets.bindDialog}>
        {({ request, respond }) => (
          <SystemDialog
            title={`Create the ${request.label} widget?`}
            actions={{ Cancel: () => respond(false), Create: () => respond(true) }}
          />
        )}
      </WhenOpen>
      <WhenOpen dialog={installedApps.uninstallDialog}>
        {({ request, respond }) => (
          <SystemDialog
            title={`Uninstall ${request.label}?`}
            actions={{ Cancel: () => respond(false), OK: () => respond(true) }}
          />
        )}
      </WhenOpen>
      <WhenOpen dialog={device.systemScreens}>
        {({ request, respond }) => (
          <SystemScreenDialog device={device} screen={request} onClose={respond} />
        )}
      </WhenOpen>
    </>
  );
}
