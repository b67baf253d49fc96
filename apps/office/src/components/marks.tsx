import { fillPath, routeTable } from '@tajhiz/contract';
import type { Tone } from '@tajhiz/look';
import { CURRENCY_MARK, formatFigure } from '@tajhiz/rules';
import type { ReactElement, ReactNode } from 'react';

interface Toned {
  tone: Tone;
  children: ReactNode;
}

export function Seal({ tone, children }: Toned): ReactElement {
  return (
    <span className="stamp" data-tone={tone}>
      {children}
    </span>
  );
}

export function Remark({ tone, children }: Toned): ReactElement {
  return (
    <div className="notice" data-tone={tone} role={tone === 'danger' ? 'alert' : 'status'}>
      {children}
    </div>
  );
}

export function Dirhams({ mad }: { mad: string }): ReactElement {
  return (
    <span className="figure">
      {formatFigure(mad)} <span className="eyebrow">{CURRENCY_MARK.fr}</span>
    </span>
  );
}

export function Thumbnail({ imageKey, large }: { imageKey?: string; large?: true }): ReactElement {
  if (!imageKey) return <span className="thumb" />;
  const address = `${fillPath(routeTable.readPicture.path, { key: imageKey })}?w=${large ? 384 : 96}`;
  return <img className={large ? 'thumb large' : 'thumb'} src={address} alt="" />;
}

/** Each name is isolated, so that Arabic ones do not reorder their neighbours. */
export function NameList({ names }: { names: string[] }): ReactElement {
  return (
    <>
      {names.map((name, index) => (
        <span key={name}>
          {index > 0 && ', '}
          <bdi>{name}</bdi>
        </span>
      ))}
    </>
  );
}
