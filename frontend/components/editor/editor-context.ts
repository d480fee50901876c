import { createContext, useContext } from 'react';
import type { Editor } from '../../hooks/editor/useEditor';

// A keystroke draws only the parts that ask for the editor, and not the layout around them.
export const EditorContext = createContext<Editor | undefined>(undefined);

export function useOpenEditor(): Editor {
  const editor = useContext(EditorContext);
  if (!editor) throw new Error('No draft is open');
  return editor;
}
