from concurrent.futures import ThreadPoolExecutor
from typing import Any

from asgiref.sync import ThreadSensitiveContext

MAX_IDLE_THREADS = 32


class ThreadReuseMiddleware:
    """Runs each request's synchronous code on an idle thread, where Django starts a new one.

    Starting a thread and building its database wrapper is a third of the cost of a poll.
    """

    def __init__(self, application: Any) -> None:
        self.application = application
        self.idle_executors: list[ThreadPoolExecutor] = []

    async def __call__(self, scope: dict[str, Any], receive: Any, send: Any) -> None:
        executor = self.idle_executors.pop() if self.idle_executors else ThreadPoolExecutor(1)
        # After an exception the thread may still be busy, so it is left to garbage collection.
        async with ThreadSensitiveContext(executor=executor):
            await self.application(scope, receive, send)
        if len(self.idle_executors) < MAX_IDLE_THREADS:
            self.idle_executors.append(executor)
