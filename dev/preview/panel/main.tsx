import { createRoot } from 'react-dom/client';
import { getRootElement } from '../getRootElement';
import { Preview } from './Preview';
import './panel.css';

createRoot(getRootElement()).render(<Preview />);
