"""Fixed-window rate limits in Redis, shared by all API processes."""

import hashlib
import ipaddress
from datetime import timedelta

from redis.asyncio import Redis

from evenhour.errors import ApiError, ErrorCode

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def get_client_network(host: str) -> str:
    """Return the rate-limit subject for `host`: an IPv4 address, or the /64 of an IPv6 address."""
    try:
        address = ipaddress.IPv6Address(host)
    except ValueError:
        return host
    network = ipaddress.IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


class RateLimiter:
    def __init__(self, redis: Redis) -> None:
        self._redis = redis

    async def count_request(
        self, name: str, subject: object, limit: int, window: timedelta = timedelta(hours=1)
    ) -> None:
        """Count one request by `subject`; raise `rate_limited` above `limit` in `window`."""
        key = f"evenhour:rate-limit:{name}:{hashlib.sha256(str(subject).encode()).hexdigest()}"
        async with self._redis.pipeline(transaction=True) as pipeline:
            pipeline.set(key, 0, ex=window, nx=True)
            pipeline.incr(key)
            pipeline.ttl(key)
            _, request_count, remaining_seconds = await pipeline.execute()
        if request_count > limit:
            raise ApiError(
                ErrorCode.RATE_LIMITED,
                f"Rate limit {name} allows {limit} requests in {window.total_seconds():.0f} s",
                {"Retry-After": str(max(remaining_seconds, 1))},
            )
