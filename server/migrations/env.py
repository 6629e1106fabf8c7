from alembic import context
from sqlalchemy import NullPool, create_engine

from app.config import DatabaseSettings, load_settings
from app.database import models

url = context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
engine = create_engine(url, poolclass=NullPool, connect_args={"connect_timeout": 5})

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=models.RateLimitWindow.metadata)
    with context.begin_transaction():
        context.run_migrations()
