import { CATALOG_LIMITS, PICTURE_LIMITS } from '@tajhiz/contract/office';
import { useMutation } from '@tanstack/react-query';
import { ImagePlus, Star, Trash2 } from 'lucide-react';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { api } from '../api/client';
import { bytesOf } from '../api/uploads';
import { Remark, Thumbnail } from '../components/marks';
import { PICTURE_RULE, wordFailure, wordFieldError } from '../words/errors';

export function PicturesEntry(): ReactElement {
  const { field, fieldState } = useController({ name: 'imageKeys' });
  const { getValues } = useFormContext();
  const keys: string[] = field.value;
  const without = (key: string): string[] => keys.filter((other) => other !== key);
  const upload = useMutation({
    mutationKey: ['upload'],
    async mutationFn(files: File[]) {
      for (const file of files) {
        const { key } = await api.uploadPicture({
          body: await bytesOf(file, PICTURE_LIMITS.bytes),
        });
        field.onChange([...new Set([...getValues(field.name), key])]);
      }
    },
  });
  return (
    <section className="card stack">
      <div className="row spread">
        <div>
          <h2>Photos</h2>
          <small>
            {CATALOG_LIMITS.pictures} au plus. La première illustre les listes. {PICTURE_RULE}
          </small>
        </div>
        <label className="button">
          <ImagePlus size={16} />
          {upload.isPending ? 'Envoi en cours…' : 'Ajouter des photos'}
          <input
            type="file"
            className="unseen"
            accept="image/jpeg,image/png,image/webp"
            multiple
            value=""
            onChange={({ target }) => upload.mutate([...(target.files ?? [])])}
          />
        </label>
      </div>
      {upload.isError && <Remark tone="danger">{wordFailure(upload.error)}</Remark>}
      {fieldState.error?.message && (
        <Remark tone="danger">{wordFieldError(fieldState.error.message)}</Remark>
      )}
      {keys.length > 0 && (
        <ul className="row">
          {keys.map((key, index) => (
            <li key={key}>
              <Thumbnail large imageKey={key} />
              <button
                type="button"
                className="button bare"
                aria-label={`Retirer la photo ${index + 1}`}
                onClick={() => field.onChange(without(key))}
              >
                <Trash2 size={16} />
              </button>
              {index > 0 && (
                <button
                  type="button"
                  className="button bare"
                  aria-label={`Mettre la photo ${index + 1} en premier`}
                  onClick={() => field.onChange([key, ...without(key)])}
                >
                  <Star size={16} />
                </button>
              )}
            </li>
          ))}
        </ul>
      )}
    </section>
  );
}
