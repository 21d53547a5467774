<!doctype html><title>Scanstead</title>
