"""Parses the Swift files given as arguments and prints the position of each syntax error."""

import sys
from collections.abc import Iterator
from pathlib import Path

import tree_sitter_swift
from tree_sitter import Language, Node, Parser


def find_error_nodes(node: Node) -> Iterator[Node]:
    if node.is_error or node.is_missing:
        yield node
    else:
        for child in node.children:
            yield from find_error_nodes(child)


def check_files(paths: list[str]) -> int:
    parser = Parser(Language(tree_sitter_swift.language()))
    exit_code = 0
    for path in paths:
        root = parser.parse(Path(path).read_bytes()).root_node
        if root.has_error:
            exit_code = 1
            line_numbers = [node.start_point.row + 1 for node in find_error_nodes(root)]
            print(f"{path}: syntax errors at lines {line_numbers}")
    return exit_code


if __name__ == "__main__":
    sys.exit(check_files(sys.argv[1:]))
