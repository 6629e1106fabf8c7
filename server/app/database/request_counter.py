from collections import Counter
from datetime import UTC, date, datetime

from sqlalchemy.dialects.postgresql import insert

from app.database.connection import Database
from app.database.models import DailyRequestCount


class RequestCounter:
    """Counts requests in memory and writes them in batches, so that no request waits on a row."""

    def __init__(self, database: Database) -> None:
        self._database = database
        self._pending_counts: Counter[tuple[date, str, int]] = Counter()

    def count_response(self, endpoint: str, status_code: int) -> None:
        self._pending_counts[datetime.now(UTC).date(), endpoint, status_code] += 1

    async def flush_counts(self) -> None:
        """Add the pending counts to the database. They stay pending if the write fails."""
        batch = self._pending_counts.copy()
        if not batch:
            return
        # Sorted rows make every instance take its row locks in the same order.
        rows = [
            {"day": day, "endpoint": endpoint, "status_code": status_code, "request_count": count}
            for (day, endpoint, status_code), count in sorted(batch.items())
        ]
        insertion = insert(DailyRequestCount).values(rows)
        total_count = DailyRequestCount.request_count + insertion.excluded.request_count
        statement = insertion.on_conflict_do_update(
            index_elements=["day", "endpoint", "status_code"], set_={"request_count": total_count}
        )
        await self._database.run_query(lambda session: session.exec(statement))
        self._pending_counts -= batch
