from io import StringIO

import pytest
from alembic import command

from app.database import prepare
from tests.support.database import execute_sql, reserve_database_url


def get_table_names(url):
    rows = execute_sql(url, "SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
    return {row[0] for row in rows} - {"alembic_version"}


def test_migrations_match_the_models(database_url):
    config = prepare.create_alembic_config(database_url)
    config.stdout = StringIO()
    command.check(config)
    assert "No new upgrade operations" in config.stdout.getvalue()


def test_prepare_creates_a_missing_database_and_is_idempotent():
    with reserve_database_url() as url:
        prepare.prepare_database(url)
        prepare.prepare_database(url)
        assert get_table_names(url) == {"rate_limit_window", "daily_request_count"}


def test_downgrade_drops_every_table():
    with reserve_database_url() as url:
        prepare.prepare_database(url)
        command.downgrade(prepare.create_alembic_config(url), "base")
        assert get_table_names(url) == set()


def test_unreachable_database_exits_with_one_line(database_proxy, monkeypatch):
    database_proxy.drop_connections()
    monkeypatch.setenv("DATABASE_URL", database_proxy.url.render_as_string(hide_password=False))
    with pytest.raises(SystemExit, match=r"^PostgreSQL is not reachable[^\n]+$"):
        prepare.main()
