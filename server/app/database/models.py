"""What server instances share. No table holds a client address or any part of a wardrobe."""

from datetime import date, datetime

from sqlmodel import BigInteger, DateTime, Field, SQLModel


class RateLimitWindow(SQLModel, table=True):
    __tablename__ = "rate_limit_window"
    # An unlogged table stays out of the write-ahead log, so out of its archives and replicas.
    __table_args__ = ({"prefixes": ["UNLOGGED"]},)

    client_key: bytes = Field(primary_key=True)
    expires_at: datetime = Field(sa_type=DateTime(timezone=True))
    request_count: int


class DailyRequestCount(SQLModel, table=True):
    __tablename__ = "daily_request_count"

    day: date = Field(primary_key=True)
    endpoint: str = Field(primary_key=True)
    status_code: int = Field(primary_key=True)
    request_count: int = Field(sa_type=BigInteger)
