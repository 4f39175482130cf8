import { addBall, canAddBall, moveBall, removeBall, translatePoint } from '@baulkline/domain';

const STEP_LENGTH = 50;
const DIRECTIONS = {
  up: { x: 1, y: 0 },
  down: { x: -1, y: 0 },
  left: { x: 0, y: -1 },
  right: { x: 0, y: 1 },
};

/** `history` holds the earlier `{ balls, selectedIndex }`, one for each change, oldest first. */
export function createEditorState(balls) {
  return { balls, selectedIndex: null, history: [] };
}

function commitChange({ history, ...previous }, changes) {
  return { ...previous, ...changes, history: [...history, previous] };
}

const REDUCERS = {
  /** Adds a ball of `color`, or selects it when the set has no more. */
  pickColor(state, { color }) {
    const { balls } = state;
    return canAddBall(balls, color)
      ? commitChange(state, { balls: addBall(balls, color), selectedIndex: balls.length })
      : { ...state, selectedIndex: balls.findIndex((ball) => ball.color === color) };
  },

  select: (state, { index }) => ({ ...state, selectedIndex: index }),

  selectNext: (state) => ({
    ...state,
    selectedIndex: ((state.selectedIndex ?? -1) + 1) % state.balls.length,
  }),

  /** A drag is one change: its later moves have `isContinuation` and add no history. */
  move(state, { target, isContinuation }) {
    const balls = moveBall(state.balls, state.selectedIndex, target);
    return isContinuation ? { ...state, balls } : commitChange(state, { balls });
  },

  step(state, { direction }) {
    const ball = state.balls[state.selectedIndex];
    return REDUCERS.move(state, {
      target: translatePoint(ball, DIRECTIONS[direction], STEP_LENGTH),
    });
  },

  remove: (state) =>
    commitChange(state, {
      balls: removeBall(state.balls, state.selectedIndex),
      selectedIndex: null,
    }),

  clear: (state) => commitChange(state, { balls: [], selectedIndex: null }),

  undo: ({ history }) => ({ ...history.at(-1), history: history.slice(0, -1) }),
};

export function reduceEditorState(state, action) {
  return REDUCERS[action.type](state, action);
}
