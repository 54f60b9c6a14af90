import { Component } from 'react';

import { MINUTE_MS } from '../../constants/time';
import TvStatusScreen from './TvStatusScreen';

const RESTART_DELAY_MS = 5000;
const REPEATED_CRASH_WINDOW_MS = MINUTE_MS;

/**
 * Shows a recovery screen after a render error or an uncaught fatal error, then mounts `children` again, because
 * nobody may be there to restart the TV. `onRepeatedCrash` runs first when the previous restart did not last.
 */
export default class TvCrashBoundary extends Component {
    state = { hasCrashed: false };
    restartTimer = null;
    restartedAtMs = -Infinity;

    static getDerivedStateFromError() {
        return { hasCrashed: true };
    }

    componentDidMount() {
        // React Native's default handler ends the process on a fatal error. The browser preview has no ErrorUtils.
        this.defaultErrorHandler = globalThis.ErrorUtils?.getGlobalHandler();
        globalThis.ErrorUtils?.setGlobalHandler((error, isFatal) => {
            this.defaultErrorHandler(error, false);
            if (isFatal) this.setState({ hasCrashed: true }, this.scheduleRestart);
        });
    }

    componentDidCatch() {
        this.scheduleRestart();
    }

    componentWillUnmount() {
        globalThis.ErrorUtils?.setGlobalHandler(this.defaultErrorHandler);
        clearTimeout(this.restartTimer);
    }

    scheduleRestart = () => {
        if (performance.now() - this.restartedAtMs < REPEATED_CRASH_WINDOW_MS) this.props.onRepeatedCrash();
        clearTimeout(this.restartTimer);
        this.restartTimer = setTimeout(() => {
            this.restartedAtMs = performance.now();
            this.setState({ hasCrashed: false });
        }, RESTART_DELAY_MS);
    };

    render() {
        if (!this.state.hasCrashed) return this.props.children;
        return (
            <TvStatusScreen
                emoji="🛠️"
                title="Back in a moment"
                detail="Something went wrong, so Starnest is restarting. Your stars and ticks are safe."
            />
        );
    }
}
