import {
  longPressButton,
  openFormula,
  openTab,
  openTool,
  pressButton,
  selectRadio,
  typeQuery,
} from '../pageActions';
import type { Scene } from '../scene';

export const browseScenes: Scene[] = [
  { name: 'home-fresh', open: page => openTab(page, 'Home') },
  { name: 'home-recent', query: 'sample', open: page => openTab(page, 'Home') },
  { name: 'home-search', open: page => typeQuery(page, 'mercury') },
  { name: 'home-search-formulas', open: page => typeQuery(page, 'planck') },
  { name: 'home-search-tools', open: page => typeQuery(page, 'convert') },
  { name: 'home-no-matches', open: page => typeQuery(page, 'qqqqzz') },
  { name: 'formulas-list', query: 'sample', open: page => openTool(page, 'Formulas') },
  {
    name: 'formulas-topic',
    open: async page => {
      await openTool(page, 'Formulas');
      await selectRadio(page, 'Modern');
    },
  },
  {
    name: 'formulas-other-topic',
    open: async page => {
      await openTool(page, 'Formulas');
      await selectRadio(page, 'Mechanics');
      await typeQuery(page, 'capacitor');
    },
  },
  { name: 'formula-detail', open: page => openFormula(page, "Newton's law of gravitation") },
  { name: 'formula-detail-wide', open: page => openFormula(page, "Bernoulli's equation") },
  {
    name: 'formula-detail-page-failed',
    query: 'fail=page',
    open: page => openFormula(page, 'Kinetic energy'),
  },
  {
    name: 'constants-copied',
    query: 'sample',
    open: async page => {
      await openTool(page, 'Constants');
      await pressButton(page, /^Gravitational constant,/);
    },
  },
  {
    name: 'constants-copy-sheet',
    open: async page => {
      await openTool(page, 'Constants');
      await longPressButton(page, /^Gravitational constant,/);
    },
  },
  {
    name: 'constants-search',
    open: async page => {
      await openTool(page, 'Constants');
      await typeQuery(page, 'shielded proton');
    },
  },
  {
    name: 'constants-selected',
    query: 'sample',
    open: page => pressButton(page, 'Gravitational constant, recent'),
  },
  { name: 'favourites-empty', open: page => openTab(page, 'Favourites') },
  {
    name: 'favourites-undo',
    query: 'sample',
    open: async page => {
      await openTab(page, 'Favourites');
      await pressButton(page, "Remove Snell's law from Favourites");
    },
  },
];
