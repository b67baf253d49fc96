import type { RowCounts } from '@tajhiz/contract/office';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { Awaited } from '../../components/Awaited';
import { Remark } from '../../components/marks';
import { wordFailure } from '../../words/errors';
import { counted } from '../../words/figures';
import { wordLayoutProblem } from '../../words/priceLists';
import { ImportChoices } from './ImportChoices';
import { PreviewRows } from './PreviewRows';
import { useImportDraft, type ImportDraft } from './useImportDraft';

function CommitBar({ draft, counts }: { draft: ImportDraft; counts: RowCounts }): ReactElement {
  const { commit, progress, isCurrent } = draft;
  const writes = counts.new + counts.changed;
  return (
    <div className="row save-bar pinned">
      <button
        type="button"
        className="button main"
        disabled={!isCurrent || writes === 0 || commit.isPending}
        onClick={() => commit.mutate()}
      >
        {writes > 0 ? `Importer ${counted(writes, 'ligne')}` : 'Rien à importer'}
      </button>
      {commit.isPending ? (
        <progress aria-label="Import en cours" value={progress?.done} max={progress?.total} />
      ) : (
        counts.refused > 0 && (
          <span className="toned" data-tone="danger">
            Sans {counted(counts.refused, 'ligne refusée')}.
          </span>
        )
      )}
      {commit.isError && <Remark tone="danger">{wordFailure(commit.error)}</Remark>}
    </div>
  );
}

export function ImportReview({ vendorId, file }: { vendorId: string; file: File }): ReactElement {
  const draft = useImportDraft(vendorId, file);
  const imported = draft.commit.data;
  if (imported) {
    return (
      <Remark tone="success">
        <div className="row spread">
          Tarif importé : {counted(imported.new, 'offre créée')},{' '}
          {counted(imported.changed, 'modifiée')}, {counted(imported.unchanged, 'inchangée')},{' '}
          {counted(imported.refused, 'ligne refusée')}.
          <Link className="button" to={`/offers?vendor=${vendorId}`}>
            Voir les offres
          </Link>
        </div>
      </Remark>
    );
  }
  return (
    <Awaited answer={draft.preview}>
      {(preview) => (
        <>
          <ImportChoices draft={draft} layout={preview} />
          <h2>3. Aperçu</h2>
          {preview.problem ? (
            <Remark tone="warning">{wordLayoutProblem(preview.problem)}</Remark>
          ) : (
            <PreviewRows preview={preview} />
          )}
          <CommitBar draft={draft} counts={preview.counts} />
        </>
      )}
    </Awaited>
  );
}
