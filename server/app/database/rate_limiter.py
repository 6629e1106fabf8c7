import hmac
import math
from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, case, col, delete, func

from app.config import Settings
from app.database.connection import Database, DatabaseUnavailableError
from app.database.models import RateLimitWindow

_WINDOW_DURATION = timedelta(minutes=1)
_IS_EXPIRED = col(RateLimitWindow.expires_at) <= func.now()


class RateLimiter:
    """Counts a client's requests in a one-minute window that starts with the first of them."""

    def __init__(self, database: Database, settings: Settings) -> None:
        self._database = database
        self._secret = settings.rate_limit_secret.get_secret_value().encode()
        self._limit = settings.rate_limit_per_minute
        self._timeout_seconds = settings.database_timeout_seconds

    async def count_request(self, client_address: str) -> int | None:
        """Return the seconds until `client_address` may retry, or None if it is within the limit.

        Fails open: while the database is unavailable, every request is allowed without a query.
        """
        if not self._database.is_available:
            return None
        client_key = hmac.digest(
            self._secret, _normalize_client_address(client_address).encode(), "sha256"
        )
        try:
            request_count, remaining_time = await self._database.run_query(
                lambda session: _increment_window(session, client_key), self._timeout_seconds
            )
        except DatabaseUnavailableError:
            return None
        return math.ceil(remaining_time.total_seconds()) if request_count > self._limit else None

    async def delete_expired_windows(self) -> None:
        statement = delete(RateLimitWindow).where(_IS_EXPIRED)
        await self._database.run_query(lambda session: session.exec(statement))


def _normalize_client_address(client_address: str) -> str:
    """Reduce an IPv6 address to its /64 prefix, since one subscriber holds all of that network."""
    try:
        address = IPv6Address(client_address)
    except ValueError:
        return client_address
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


def _increment_window(session: Session, client_key: bytes) -> tuple[int, timedelta]:
    expires_at = col(RateLimitWindow.expires_at)
    request_count = col(RateLimitWindow.request_count)
    new_expiry = func.now() + _WINDOW_DURATION
    statement = (
        insert(RateLimitWindow)
        .values(client_key=client_key, expires_at=new_expiry, request_count=1)
        .on_conflict_do_update(
            index_elements=["client_key"],
            set_={
                "expires_at": case((_IS_EXPIRED, new_expiry), else_=expires_at),
                "request_count": case((_IS_EXPIRED, 1), else_=request_count + 1),
            },
        )
        .returning(request_count, expires_at - func.now())
    )
    row = session.exec(statement).one()
    return row[0], row[1]
