from training.cli import run_training

run_training()
