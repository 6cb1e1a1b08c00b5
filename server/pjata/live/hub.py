"""Distributes the events of one process's listener to its sockets."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager

MAX_QUEUED_EVENTS = 256


class Subscription:
    def __init__(self) -> None:
        self.payloads: asyncio.Queue[str] = asyncio.Queue(MAX_QUEUED_EVENTS)
        # Set when events can no longer all be delivered. The socket then closes, which makes its client refetch.
        self.interrupted = asyncio.Event()


class EventHub:
    def __init__(self) -> None:
        self.subscriptions: set[Subscription] = set()
        self.listening = asyncio.Event()

    @contextmanager
    def open_subscription(self) -> Iterator[Subscription]:
        subscription = Subscription()
        self.subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            self.subscriptions.remove(subscription)

    def broadcast_payload(self, payload: str) -> None:
        for subscription in self.subscriptions:
            if subscription.payloads.full():
                subscription.interrupted.set()
            else:
                subscription.payloads.put_nowait(payload)

    def interrupt_subscriptions(self) -> None:
        for subscription in self.subscriptions:
            subscription.interrupted.set()
